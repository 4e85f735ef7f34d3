import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { NoTemplates } from '@/components/templates/NoTemplates';
import { TemplatePicker } from '@/components/templates/TemplatePicker';
import { TemplateRow } from '@/components/templates/TemplateRow';
import type { Template } from '@/domain/records/schema';
import { useIsCurrent } from '@/hooks/useIsCurrent';
import { useRoutes } from '@/hooks/useRoutes';
import { useAppSelector } from '@/hooks/useStore';
import { selectTemplates } from '@/store/selectors/records';

export function Templates() {
  const routes = useRoutes();
  const templates = useAppSelector(selectTemplates);
  const [chosen, setChosen] = useState<Template>();
  // Leaving the tab puts swiped rows back in place.
  const inView = useIsCurrent();

  return (
    <Screen
      tab
      title="Templates"
      subtitle="Your usual shifts"
      action={
        templates.length > 0 && (
          <Button
            testID="new-template"
            kind="secondary"
            icon="plus"
            label="New"
            onPress={() => routes.navigate('TemplateEditor', {})}
          />
        )
      }
    >
      {inView && templates.length === 0 && <NoTemplates />}
      {inView &&
        templates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            onUse={() => setChosen(template)}
          />
        ))}
      {chosen && (
        <TemplatePicker given={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Screen>
  );
}
