import { TextInput } from 'react-native';

/** A picker that selects whatever text it receives. `pickDateTime` drives it. */
export default function FakeDateTimeDialog({ value, onSelect }) {
	return <TextInput testID="dateTimeDialog" value={value} onChangeText={onSelect} />;
}
