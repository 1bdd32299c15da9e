import debounce from 'lodash.debounce'
import { reaction } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatCount } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { IconButton } from '../core/IconButton.js'
import { TextField } from '../core/TextField.js'

const SEARCH_DEBOUNCE_MS = 200

export const CookbookSearchField = observer(function CookbookSearchField() {
  const { cookbookStore, recipeStore } = useAppStore()
  const [text, setText] = useState(cookbookStore.filters.query)
  const updateQuery = useMemo(
    () => debounce(query => cookbookStore.updateFilters({ query }), SEARCH_DEBOUNCE_MS),
    [cookbookStore],
  )

  useEffect(() => updateQuery.cancel, [updateQuery])
  // The "no results" state can clear the query too.
  useEffect(
    () =>
      reaction(
        () => cookbookStore.filters.query,
        query => setText(query),
      ),
    [cookbookStore],
  )

  function changeText(newText) {
    setText(newText)
    updateQuery(newText)
    if (newText === '') updateQuery.flush()
  }

  return (
    <TextField
      label='Search recipes'
      placeholder={`Search ${formatCount(recipeStore.savedRecipes.length, 'recipe')}`}
      icon='magnify'
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      value={text}
      onFocus={() => cookbookStore.prepareSearch()}
      onChangeText={changeText}
      style={styles.field}
    >
      {text !== '' && <IconButton label='Clear search' icon='close' variant='plain' onPress={() => changeText('')} />}
    </TextField>
  )
})

const styles = StyleSheet.create({
  field: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.sm },
})
