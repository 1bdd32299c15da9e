import { sortByName } from '../../domain/sortByName.js'

test('sortByName ignores case and accents', () => {
  const records = ['Figs', 'éclairs', 'apple pie', 'apple'].map(name => ({ id: name, name }))

  expect(sortByName(records).map(record => record.name)).toEqual(['apple', 'apple pie', 'éclairs', 'Figs'])
})

test('sortByName orders equal names by id', () => {
  const records = ['b', 'a'].map(id => ({ id, name: 'flour' }))

  expect(sortByName(records).map(record => record.id)).toEqual(['a', 'b'])
})
