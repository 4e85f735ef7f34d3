import { Columns } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { AlertSettings } from '@/components/settings/AlertSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { ShiftSettings } from '@/components/settings/ShiftSettings';
import { SoundSettings } from '@/components/settings/SoundSettings';
import { SubscriptionSettings } from '@/components/settings/SubscriptionSettings';

export const Settings = () => (
  <Screen tab broad title="Settings" subtitle="Alerts, sounds and your data">
    <Columns
      first={
        <>
          <AlertSettings />
          <SoundSettings />
          <ShiftSettings />
        </>
      }
      second={
        <>
          <SubscriptionSettings />
          <DataSettings />
        </>
      }
    />
  </Screen>
);
