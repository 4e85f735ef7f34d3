import { useRef } from 'react';
import type { Template } from '@/domain/records/schema';
import { useRoutes } from '@/hooks/useRoutes';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteTemplate } from '@/store/actions/templates';
import { IconButton } from '../common/Button';
import type { Action } from '../common/Card';
import { Stack } from '../common/Layout';
import { SwipeRow } from './SwipeRow';
import { TemplateCard } from './TemplateCard';

export function TemplateRow({
  template,
  onUse,
}: {
  template: Template;
  onUse(): void;
}) {
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  // The mouse button that ends a swipe also counts as a press.
  const swiped = useRef(false);
  const actions: Action[] = [
    {
      testID: 'edit-template',
      label: 'Edit',
      icon: 'edit-2',
      tone: 'accent',
      onPress: () => routes.navigate('TemplateEditor', { template }),
    },
    {
      testID: 'delete-template',
      label: 'Delete',
      icon: 'trash-2',
      tone: 'error',
      onPress: () => dispatch(deleteTemplate(template)),
    },
  ];

  return (
    <SwipeRow actions={actions} onSwipe={(away) => (swiped.current = away)}>
      <TemplateCard
        template={template}
        onPress={() => swiped.current || onUse()}
      >
        <Stack gap={0}>
          {actions.map(({ testID, icon, label, onPress }) => (
            <IconButton
              key={testID}
              testID={testID}
              icon={icon}
              label={`${label} ${template.name}`}
              onPress={() => swiped.current || onPress()}
            />
          ))}
        </Stack>
      </TemplateCard>
    </SwipeRow>
  );
}
