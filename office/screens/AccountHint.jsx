// Tells a password manager whose password this is. With no `email`, it has to ask.
export default function AccountHint({ email = '' }) {
  return (
    <input hidden readOnly type="email" autoComplete="username" value={email} />
  )
}
