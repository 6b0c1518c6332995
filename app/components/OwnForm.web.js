const noBox = { display: 'contents' }

// Each time that an input takes the focus, a browser's autofill measures all others
// that have no form. This keeps it from the fields of hidden panes.
export default function OwnForm({ children }) {
  return (
    <form style={noBox} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  )
}
