import { Appearance, Platform } from 'react-native';
import { setSystemAppearance } from './deviceAppearance';
import { pickFile } from './deviceFiles';

const isIos = Platform.OS === 'ios';
const mockFile = { size: 2, text: jest.fn(), delete: jest.fn() };

jest.mock('expo-file-system', () => ({
  File: { pickFileAsync: async () => ({ result: mockFile }) },
}));

beforeEach(() => mockFile.delete.mockClear());

test('a picked file is deleted after it is read on iOS, and never on Android', async () => {
  mockFile.text.mockResolvedValue('{}');
  const file = await pickFile();
  expect(mockFile.delete).not.toHaveBeenCalled();

  await expect(file?.readText()).resolves.toBe('{}');
  expect(mockFile.delete).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('a failed read also deletes the iOS copy', async () => {
  mockFile.text.mockRejectedValue(new Error('invalid UTF-8'));
  const file = await pickFile();

  await expect(file?.readText()).rejects.toThrow('invalid UTF-8');
  expect(mockFile.delete).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('the color scheme is overridden and restored', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  setSystemAppearance('dark');
  setSystemAppearance('system');

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
