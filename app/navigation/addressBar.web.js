/** Takes each `#fragment` out of the address bar and its entry in the tab's history, and gives `onLink` the whole link. */
export function takeFragments(onLink) {
  function take(link) {
    if (!link.includes('#')) return
    const { pathname, search } = window.location
    window.history.replaceState(window.history.state, '', pathname + search)
    onLink(link)
  }
  take(window.location.href)
  // A link that differs from the open page only by its fragment loads no new page.
  window.addEventListener('hashchange', ({ newURL }) => take(newURL))
}
