import { useEffect, useRef, useState } from 'react'
import PagerView from 'react-native-pager-view'

/** Shows the child at `pageIndex`, and calls `onPageChange(index)` after a swipe. Each child is a keyed `View`. */
export function Pager({ pageIndex, isAnimated, onPageChange, ...viewProps }) {
  const pagerRef = useRef(null)
  const nativeIndexRef = useRef(pageIndex)
  const [initialIndex] = useState(pageIndex)

  useEffect(() => {
    if (nativeIndexRef.current === pageIndex) return
    nativeIndexRef.current = pageIndex
    if (isAnimated) pagerRef.current.setPage(pageIndex)
    else pagerRef.current.setPageWithoutAnimation(pageIndex)
  }, [pageIndex, isAnimated])

  function handlePageSelected({ nativeEvent: { position } }) {
    // The native view also reports its initial page and the result of `setPage`.
    if (nativeIndexRef.current === position) return
    nativeIndexRef.current = position
    onPageChange(position)
  }

  return <PagerView ref={pagerRef} initialPage={initialIndex} onPageSelected={handlePageSelected} {...viewProps} />
}
