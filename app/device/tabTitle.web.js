const usualTitle = document.title
const notices = new Set()

function redraw() {
  document.title = [...Array.from(notices, notice => notice.text), usualTitle].join(' · ')
}

/** Puts `text` at the front of the tab's title, until the returned function is called. */
export function showInTabTitle(text) {
  const notice = { text }
  notices.add(notice)
  redraw()
  return () => {
    notices.delete(notice)
    redraw()
  }
}
