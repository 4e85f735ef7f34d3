import type { ComponentProps } from 'react';
import type { ChoiceProps } from '../common/Choice';
import { Row } from '../common/Section';
import { Select } from '../common/Select';

type Props<Value> = ChoiceProps<Value> &
  Pick<ComponentProps<typeof Row>, 'icon' | 'tone' | 'detail' | 'testID'>;

export const SelectRow = <Value extends string | number>({
  icon,
  tone,
  detail,
  ...select
}: Props<Value>) => (
  <Row icon={icon} tone={tone} title={select.label} detail={detail}>
    <Select {...select} />
  </Row>
);
