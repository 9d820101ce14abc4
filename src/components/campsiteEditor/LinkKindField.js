import { useController } from 'react-hook-form';
import SegmentedControl from '../common/SegmentedControl';

export default function LinkKindField({ control, kinds, getLabel }) {
  const { field } = useController({ control, name: 'kind' });
  return (
    <SegmentedControl
      segments={kinds.map((value) => ({ value, label: getLabel(value) }))}
      selectedValue={field.value}
      onSelect={field.onChange}
    />
  );
}
