import { anyPhrase } from "../words.js";

export const OUT_OF_STOCK = "Out of stock";
export const UNSTATED = "Not stated";
export const ON_ORDER = "Available to order";
export const IN_STOCK = "In stock";

/** "Not in stock" must be tried before "in stock". */
export const STOCK_WORDING = new Map([
  [
    OUT_OF_STOCK,
    anyPhrase(`out of stock, out-of-stock, sold out, soldout, not in stock, no
    stock, 0 in stock, no longer in stock, not currently in stock, unavailable,
    not available, not currently available, not yet available, no longer
    available, discontinued, coming soon, back soon, in stock soon, available
    soon, when it's back,
    when it is back, when this is back, cannot be purchased, cannot be ordered,
    ausverkauft, vergriffen, nicht verfügbar, nicht lieferbar, nicht auf lager,
    nicht vorrätig, nicht mehr verfügbar, nicht mehr lieferbar, rupture,
    épuisé*, indisponible, non disponible, plus disponible, pas disponible, pas
    en stock, plus en stock, bientôt disponible, agotad*, sin stock, sin
    existencias, fuera de stock, no disponible, no está disponible, esaurit*,
    non disponibile, esgotad*, indisponível, sem estoque, fora de estoque,
    uitverkocht, niet op voorraad, niet leverbaar, niet beschikbaar, niet meer
    leverbaar, slutsåld, slut i lager, ej i lager, inte i lager, udsolgt,
    utsolgt, ikke på lager, loppuunmyyty, ei varastossa, ei saatavilla, läbi
    müüdud, välja müüdud, otsas, pole saadaval, pole * saadaval, ei ole saadaval, išparduota,
    niedostępn*, wyprzedan*, brak w magazynie, brak towaru, vyprodáno, není
    skladem, nedostupn*, nelze koupit, nelze objednat, vypredané, nie je na
    sklade, nie je skladom, nie je možné kúpiť, nie je možné * kúpiť, ni na
    zalogi, ni dobavljivo, razprodano, rasprodano, nema na zalihi, nema na stanju, elfogyott,
    nincs raktáron, nincs készleten, epuizat, indisponibil, tükendi, stokta yok,
    нет в наличии, нет на складе, распродан*, закончился, немає в наявності,
    изчерпан*, εξαντλ*, μη διαθέσιμο, stok habis, hết hàng, สินค้าหมด, אזל, غير
    متوفر, ناموجود, 缺货, 缺貨, 无货, 售罄, 售完, 補貨中, 在庫切れ, 在庫なし, 売り切れ, 品切れ, 完売, 품절`),
  ],
  [
    ON_ORDER,
    anyPhrase(`pre-order, preorder, backorder*, back-order*, back order,
    available to order, made to order, vorbestell*, précommande*, sur commande,
    preventa, bajo pedido, preordin*, su ordinazione, pré-venda, przedsprzedaż,
    na zamówienie, na objedn*, předobjedn*, под заказ, предзаказ, під
    замовлення, 预售, 預購, 予約受付中`),
  ],
  [
    IN_STOCK,
    anyPhrase(`in stock, low stock, limited stock, available now, now available,
    ready to ship, auf lager, lieferbar, vorrätig, sofort verfügbar,
    versandfertig, en stock, hay existencias, disponibilità immediata, in
    magazzino, em estoque, em stock, op voorraad, i lager, på lager, varastossa,
    laos, w magazynie, skladem, skladom, na sklade, na zalogi, dobavljivo, na zalihi, na
    stanju, raktáron, készleten, în stoc, in stoc, stokta, в наличии, на складе,
    в наявності, в наличност, άμεσα διαθέσιμο, stok tersedia, còn hàng,
    มีสินค้า, במלאי, 有货, 现货, 現貨, 有庫存, 在庫あり, 재고 있음`),
  ],
]);
