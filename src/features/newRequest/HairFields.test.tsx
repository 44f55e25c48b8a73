import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from '@/testing/renderComponent';

import { createEmptyDraft, type RequestDraft, type ValidDraft } from './draft';
import { HairFields } from './HairFields';

function renderFields(values: Partial<RequestDraft>) {
  const defaultValues = { ...createEmptyDraft('GR'), ...values };
  const { result } = renderHook(() =>
    useForm<RequestDraft, unknown, ValidDraft>({ defaultValues }),
  );
  renderComponent(<HairFields form={result.current} />);
  return result.current;
}

test('a cut has no colour history field', () => {
  renderFields({ serviceType: 'cut' });

  expect(screen.queryByText('Bleached before')).toBeNull();
});

test('choosing colour shows the colour history field', () => {
  const form = renderFields({ serviceType: 'cut' });

  act(() => form.setValue('serviceType', 'colour'));

  expect(screen.getByText('Bleached before')).toBeVisible();
});

test('pressing the selected chip clears its field', () => {
  const form = renderFields({ hairTexture: 'curly' });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Curly' }));

  expect(form.getValues('hairTexture')).toBeNull();
});
