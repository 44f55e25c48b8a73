import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { CodeInput } from './CodeInput';

function renderInput(value: string) {
  const onChange = jest.fn();
  renderComponent(
    <CodeInput label="Code" autoFocus={false} value={value} hasError={false} onChange={onChange} />,
  );
  return onChange;
}

test('the code is one accessible field', () => {
  renderInput('12');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
});

test('the cells are hidden from screen readers', () => {
  renderInput('12');

  expect(screen.queryByText('1')).toBeNull();
});

test.each(['\u200b123 456\n', '123-456', '1234567'])('pasting %j enters 123456', (text) => {
  const onChange = renderInput('');

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChange).toHaveBeenCalledWith('123456');
});
