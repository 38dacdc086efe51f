// On the web the navigator only hides a covered screen, which would go on redrawing with every status.
export { useIsFocused as default } from '@react-navigation/native'
