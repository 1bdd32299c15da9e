import { ScanReview } from '../../../app/store/ScanReview.js'

const [EGG, MILK] = ['egg', 'milk'].map(name => ({ name, source: 'photo', barcode: null }))

function renameEgg(text) {
  const review = new ScanReview('photo', [EGG, MILK])
  review.editEntry(EGG)
  review.setDraftText(text)
  return review
}

test('commitDraft adds each new typed name as a manual entry', () => {
  const review = new ScanReview('photo', [EGG])
  review.setDraftText('rice, eggs')

  review.commitDraft()

  expect(review.entries).toEqual([EGG, { name: 'rice', source: 'manual', barcode: null }])
})

test('a renamed entry keeps its position and source', () => {
  const review = renameEgg('potato')

  review.commitDraft()

  expect(review.entries).toEqual([{ ...EGG, name: 'potato' }, MILK])
})

test.each([' ', 'Milk'])('renaming an entry to %j removes it', text => {
  const review = renameEgg(text)

  review.commitDraft()

  expect(review.entries).toEqual([MILK])
})

test('editing another entry commits the draft', () => {
  const review = renameEgg('potato')

  review.editEntry(MILK)

  expect(review.entries).toMatchObject([{ name: 'potato' }, MILK])
})

test('removing the edited entry discards the draft', () => {
  const review = renameEgg('potato')

  review.removeEntry(EGG)

  expect(review.entriesWithDraft).toEqual([MILK])
})
