import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import DatePicker from "../../device/DatePicker.js";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

const getNativeProps = () => DateTimePicker.mock.lastCall[0];

test("the picked day reaches the latest onChange as YYYY-MM-DD", () => {
  const onChange = jest.fn();
  render(<DatePicker value="2030-01-01" onChange={() => {}} />);
  screen.rerender(<DatePicker value="2030-01-01" onChange={onChange} />);

  getNativeProps().onValueChange({}, new Date(2030, 4, 1));

  expect(onChange).toHaveBeenCalledWith("2030-05-01");
});

test("a re-render keeps the handlers, so that Android does not reopen the dialog", () => {
  render(<DatePicker value="2030-01-01" onChange={() => {}} onDismiss={() => {}} />);
  const { onValueChange, onDismiss } = getNativeProps();

  screen.rerender(<DatePicker value="2030-01-01" onChange={() => {}} onDismiss={() => {}} />);

  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
});
