import { createStored, updateStored } from './stored';

const context = { timestamp: '2027-03-10T09:41:00+01:00', createId: () => 'new-id' };

test('createStored assigns a new id and both timestamps', () => {
  expect(createStored({ title: 'Dentist' }, context)).toEqual({
    title: 'Dentist',
    id: 'new-id',
    createdAt: '2027-03-10T09:41:00+01:00',
    updatedAt: '2027-03-10T09:41:00+01:00',
  });
});

test('updateStored keeps the id and the creation time', () => {
  const previous = {
    id: 'old-id',
    createdAt: '2026-01-01T08:00:00+01:00',
    updatedAt: '2026-01-01T08:00:00+01:00',
  };
  expect(updateStored(previous, { title: 'Doctor' }, context)).toEqual({
    title: 'Doctor',
    id: 'old-id',
    createdAt: '2026-01-01T08:00:00+01:00',
    updatedAt: '2027-03-10T09:41:00+01:00',
  });
});
