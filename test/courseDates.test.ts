import { getMovedEnd } from '../src/screens/Academy/components/courseDates';

const TWO_DAY_COURSE = {
  startDate: '2027-02-10',
  startTime: '09:00',
  endDate: '2027-02-11',
  endTime: '16:00',
};

it.each([
  [{ startDate: '2027-02-28' }, '2027-03-01', '16:00'],
  [{ startDate: '2027-02-03' }, '2027-02-04', '16:00'],
  [{ startTime: '18:30' }, '2027-02-12', '01:30'],
])(
  'keeps the length of a course that moves to %j',
  (newStart, endDate, endTime) => {
    expect(getMovedEnd(TWO_DAY_COURSE, newStart)).toEqual({ endDate, endTime });
  },
);

it('ends a new course on its first day', () => {
  const newCourse = { ...TWO_DAY_COURSE, startDate: '', endDate: '' };

  expect(getMovedEnd(newCourse, { startDate: '2027-02-10' }).endDate).toBe(
    '2027-02-10',
  );
});
