import { act, renderHook } from '@testing-library/react-native';

import {
  ToastProvider,
  useShowToast,
  useToastHost,
} from '@/store/ToastContext';

it('keeps a toast that is shown just as the previous one expires', () => {
  jest.useFakeTimers();
  const { result } = renderHook(
    () => ({ showToast: useShowToast(), ...useToastHost() }),
    { wrapper: ToastProvider },
  );
  act(() => result.current.showToast({ message: 'First' }));

  act(() => {
    result.current.showToast({ message: 'Second' });
    jest.runOnlyPendingTimers();
  });

  expect(result.current.toast).toEqual({ message: 'Second' });
});
