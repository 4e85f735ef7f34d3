import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { IsoDate } from '@/domain/calendar';
import type { Shift, Template } from '@/domain/records/schema';
import type { Timeline } from '@/domain/shift/timeline';
import type { Found } from '@/store/selectors/importPreview';

export type TabRoutes = {
  Today: undefined;
  Templates: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  /** With a `shift` that was never saved, or with none, it makes a new one. */
  ShiftEditor: { shift?: Shift; date?: IsoDate };
  TemplateEditor: { template?: Template };
  Correction: { timeline: Timeline };
  Schedule: undefined;
  Hours: undefined;
  Rotation: undefined;
  /** With no `calendar`, it takes pasted text. */
  Import: { calendar?: Found & { name: string } };
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useRoutes = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
