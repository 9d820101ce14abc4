import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { colors } from '../../styles/tokens';
import { FILTER_OPTIONS, getAttributeLabel } from '../../utils/campsiteFilters';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';

/** `name` is 'locationTypes', 'floorTypes' or 'amenities'. */
export default function AttributeEditor({ control, name, label }) {
  const { field } = useController({ control, name });
  return (
    <View>
      <AppText variant="label" color={colors.secondaryText}>
        {label}
      </AppText>
      <ChipGroup
        values={FILTER_OPTIONS[name]}
        selectedValues={field.value}
        getLabel={(value) => getAttributeLabel(name, value)}
        onSelect={(value) => field.onChange(xor(field.value, [value]))}
      />
    </View>
  );
}
