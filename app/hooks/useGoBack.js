import { useNavigation } from '@react-navigation/native'

/** Goes back, unless the user has already left while an answer was awaited. */
export default function useGoBack() {
  const navigation = useNavigation()
  return () => navigation.isFocused() && navigation.goBack()
}
