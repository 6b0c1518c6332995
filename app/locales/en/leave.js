export default { dateField: { choose: 'Choose a date' } }
