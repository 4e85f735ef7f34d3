import { describePlan } from '@/domain/shift/describe';
import type { ImportPreview } from '@/domain/transfer/preview';
import type { useImportPreview } from '@/hooks/useImport';
import { useLocale } from '@/hooks/useStore';
import { useTier } from '@/hooks/useTier';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Toggle } from '../common/Toggle';

type Props = ReturnType<typeof useImportPreview> & { preview: ImportPreview };

export function ImportChoices({
  preview: { rows, replaceable },
  choices,
  choose,
}: Props) {
  const locale = useLocale();
  const { openPaywall } = useTier();
  const templates = [...new Set(rows.flatMap((row) => row.template ?? []))];
  const { declined } = choices;

  return (
    <>
      {(templates.length > 0 || replaceable) && (
        <Card>
          {templates.map((template) => (
            <Toggle
              key={template.id}
              testID="import-template"
              label={`Use the breaks of “${template.name}”`}
              detail={describePlan(template, locale)}
              value={!declined.includes(template.id)}
              onChange={(on) =>
                choose({
                  declined: on
                    ? declined.filter((id) => id !== template.id)
                    : [...declined, template.id],
                })
              }
            />
          ))}
          {replaceable && (
            <Toggle
              testID="import-replace"
              label="Replace what is already planned"
              detail="Some of these days have other shifts. They are changed or cancelled."
              value={choices.replace}
              onChange={(replace) => choose({ replace })}
            />
          )}
        </Card>
      )}
      {rows.some(({ overLimit }) => overLimit > 0) && (
        <Banner
          testID="import-limit"
          tone="accent"
          icon="lock"
          text="More than one break needs Pro. Without it, each of these shifts keeps its longest break."
        >
          <Button kind="secondary" label="See Pro" onPress={openPaywall} />
        </Banner>
      )}
    </>
  );
}
