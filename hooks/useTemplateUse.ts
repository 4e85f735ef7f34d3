import type { IsoDate } from '@/domain/calendar';
import type { Template } from '@/domain/records/schema';
import type { Thunk } from '@/store';
import { applyTemplate, draftFromTemplate } from '@/store/actions/shifts';
import { useRoutes } from './useRoutes';
import { useTier } from './useTier';

/**
 * Gives an action that puts a template on a date, and says whether it did. With
 * more breaks than the tier allows it opens the editor, to upgrade or choose one.
 */
export function useTemplateUse() {
  const routes = useRoutes();
  const { allows } = useTier();
  return (template: Template, date: IsoDate): Thunk<Promise<boolean>> =>
    async (dispatch) => {
      if (allows(template.breaks.length)) {
        await dispatch(applyTemplate(template, date));
        return true;
      }
      const shift = dispatch(draftFromTemplate(template, date));
      routes.navigate('ShiftEditor', { shift });
      return false;
    };
}
