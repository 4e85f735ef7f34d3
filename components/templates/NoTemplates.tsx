import { useRoutes } from '@/hooks/useRoutes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoTemplates({ onLeave }: { onLeave?(): void }) {
  const routes = useRoutes();
  function create() {
    onLeave?.();
    routes.navigate('TemplateEditor', {});
  }
  return (
    <EmptyState
      icon="copy"
      title="No templates yet"
      text="Save a shift as a template to reuse it."
    >
      <Button
        testID="new-template"
        icon="plus"
        label="New template"
        onPress={create}
      />
    </EmptyState>
  );
}
