import { NativeModules } from 'react-native';
import { getApiUrl } from './apiUrl';

it('uses the configured address without its trailing slash', () => {
  expect(getApiUrl('https://firmhand.example/', true)).toBe('https://firmhand.example');
});

it('requires an address in a release build', () => {
  expect(() => getApiUrl(undefined, false)).toThrow('FIRMHAND_API_URL');
});

it("uses port 3000 of Metro's host in a debug build", () => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://laptop.example:8081/index.bundle?platform=ios' });
  expect(getApiUrl(undefined, true)).toBe('http://laptop.example:3000');
});
