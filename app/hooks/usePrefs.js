import useFed from './useFed'

export default function usePrefs() {
  return useFed(['prefs'])
}
