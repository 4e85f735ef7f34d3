import { isIsoDate } from '@/domain/calendar';
import { formatClock, formatDate } from '@/domain/format';
import { useLocale } from '@/hooks/useStore';
import { Field } from './Field';
import { WhenInput } from './WhenInput';

interface Props<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  testID?: string;
}

/** Its value is whatever has been typed so far: check it with `isIsoDate`. */
export function DateField(props: Props<string>) {
  const locale = useLocale();
  const shown = isIsoDate(props.value)
    ? formatDate(props.value, 'full', locale)
    : '';
  return (
    <Field label={props.label}>
      <WhenInput {...props} type="date" shown={shown} />
    </Field>
  );
}

/** Minutes past midnight, or undefined while the time is half typed. */
export function TimeField({
  value,
  onChange,
  ...rest
}: Props<number | undefined>) {
  const locale = useLocale();
  const clock = (hour12: boolean) =>
    value === undefined ? '' : formatClock(value, { hour12 });
  return (
    <Field label={rest.label}>
      <WhenInput
        {...rest}
        type="time"
        value={clock(false)}
        shown={clock(locale.hour12)}
        onChange={(text) =>
          onChange(
            text
              ? Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5))
              : undefined,
          )
        }
      />
    </Field>
  );
}
