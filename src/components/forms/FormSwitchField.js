import { useController } from 'react-hook-form';
import ListCard from '../common/ListCard';
import SwitchRow from '../common/SwitchRow';

export default function FormSwitchField({ control, name, label, ...rowProps }) {
  const { field } = useController({ control, name });
  return (
    <ListCard>
      <SwitchRow title={label} isOn={field.value} onChange={field.onChange} {...rowProps} />
    </ListCard>
  );
}
