// Ids that rise with time keep an index's new entries on one page.
export { v7 as newId } from 'uuid'
