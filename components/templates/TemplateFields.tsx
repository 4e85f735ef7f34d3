import { weekdaysFrom } from '@/domain/calendar';
import { formatWeekday } from '@/domain/format';
import { useLocale } from '@/hooks/useStore';
import type { TemplateForm } from '@/hooks/useTemplateForm';
import { Chip } from '../common/Choice';
import { Field, TextField } from '../common/Field';
import { Inline } from '../common/Layout';

export function TemplateFields({
  form: { fields, change, nameInvalid },
}: {
  form: TemplateForm;
}) {
  const locale = useLocale();
  const { weekdays } = fields;
  return (
    <>
      <TextField
        testID="template-name"
        label="Name"
        placeholder="Earlies, Nights, Ward 4"
        invalid={nameInvalid}
        value={fields.name}
        onChangeText={(name) => change({ name })}
      />
      <Field label="Weekdays">
        <Inline wrap gap={1} role="group" aria-label="Weekdays">
          {weekdaysFrom(locale.firstWeekday).map((day) => (
            <Chip
              key={day}
              testID={`weekday-${day}`}
              role="checkbox"
              fit="equal"
              label={formatWeekday(day, locale)}
              name={formatWeekday(day, locale, 'weekdayLong')}
              checked={weekdays.includes(day)}
              onPress={() =>
                change({
                  weekdays: weekdays.includes(day)
                    ? weekdays.filter((other) => other !== day)
                    : [...weekdays, day],
                })
              }
            />
          ))}
        </Inline>
      </Field>
    </>
  );
}
