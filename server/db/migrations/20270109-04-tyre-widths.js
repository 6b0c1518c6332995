import { sql } from 'kysely'
import { searchKeys } from '#rules/productSearch.js'

const productsAfter = (db, seq) =>
  db
    .selectFrom('products')
    .select(['seq', 'code', 'name', 'barcode', 'searchText'])
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(2000)
    .execute()

async function renewTexts(db, products) {
  const rows = products.flatMap((product) => {
    const { searchText } = searchKeys(product)
    if (searchText === product.searchText) return []
    return sql`(${sql.lit(product.seq)}, ${searchText})`
  })
  if (rows.length === 0) return
  const renewed = sql`with renewed (seq, text) as (values ${sql.join(rows)})`
  await sql`${renewed} update products set "searchText" = text
    from renewed where products.seq = renewed.seq`.execute(db)
  await sql`${renewed} insert into "unindexedProducts"
    select seq from renewed where true on conflict do nothing`.execute(db)
}

// A product's search text gains a token for each possible tyre width in it.
export async function up(db) {
  let products = await productsAfter(db, 0)
  while (products.length > 0) {
    await renewTexts(db, products)
    products = await productsAfter(db, products.at(-1).seq)
  }
}
