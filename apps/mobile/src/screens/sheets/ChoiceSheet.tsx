import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { DialogProps } from '../../state/dialogs';

export function ChoiceSheet({ options, answer, ...heading }: DialogProps<'choice'>) {
  return (
    <Sheet {...heading} onClose={() => answer(null)}>
      {options.map(({ value, ...row }, index) => (
        <Row key={index} {...row} onPress={() => answer(value)} />
      ))}
    </Sheet>
  );
}
