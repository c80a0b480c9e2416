import { createClockService } from '../clock';

const { DateTimeFormat } = Intl;

function setDeviceZone(timeZone) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
}

test.each([
  ['America/Chicago', '2027-01-08T06:00:00.700Z', -360],
  ['America/Chicago', '2027-07-08T12:00:00.000Z', -300],
  ['Asia/Kathmandu', '2027-12-31T23:59:59.999Z', 345],
])('the UTC offset in %s at %s is %d minutes', (timeZone, time, expectedOffset) => {
  const clock = createClockService();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

  setDeviceZone(timeZone);

  expect(clock.getUtcOffsetMinutes()).toBe(expectedOffset);
});
