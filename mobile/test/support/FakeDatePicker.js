import { TextInput } from "react-native";

export default function FakeDatePicker({ value, onChange }) {
  return <TextInput testID="date-picker" defaultValue={value} onChangeText={onChange} />;
}
