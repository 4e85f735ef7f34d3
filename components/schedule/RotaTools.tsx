import { useRoutes } from '@/hooks/useRoutes';
import { useAppDispatch } from '@/hooks/useStore';
import { orExplain } from '@/store/actions/commit';
import { exportCalendar, pickCalendar } from '@/store/actions/transfer';
import { ActionCards } from '../common/Card';
import { Section } from '../common/Section';

export function RotaTools() {
  const routes = useRoutes();
  const dispatch = useAppDispatch();

  async function importCalendar() {
    const calendar = await dispatch(pickCalendar());
    if (calendar) routes.navigate('Import', { calendar });
  }

  return (
    <Section title="A whole rota">
      <ActionCards
        actions={[
          {
            testID: 'paste-rota',
            label: 'Paste a rota',
            icon: 'clipboard',
            tone: 'accent',
            onPress: () => routes.navigate('Import', {}),
          },
          {
            testID: 'new-rotation',
            label: 'New rotation',
            icon: 'repeat',
            tone: 'overnight',
            onPress: () => routes.navigate('Rotation'),
          },
          {
            testID: 'import-calendar',
            label: 'Import calendar',
            icon: 'download',
            tone: 'comfort',
            onPress: () => dispatch(orExplain(importCalendar)),
          },
          {
            testID: 'export-calendar',
            label: 'Export calendar',
            icon: 'share',
            tone: 'meal',
            onPress: () => dispatch(orExplain(exportCalendar())),
          },
        ]}
      />
    </Section>
  );
}
