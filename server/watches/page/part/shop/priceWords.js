import { anyPhrase } from "../words.js";

export const PRICE =
  anyPhrase(`price, you pay, preis, prix, precio, prezzo, preço,
  prijs, pris, hinta, hind, cena, cijena, kaina, ár, ára, preț, pret, fiyat*,
  harga, giá, цена, ціна, стоимость, τιμή, מחיר, السعر, قیمت, ราคา, 价格, 價格, 価格,
  售价, 售價, 特價, 特价, 網路價, 優惠價, 판매가, 가격`);

export const CURRENT = anyPhrase(`now, only, sale, our price, your price,
  special price, current price, discount* price, you pay,
  jetzt, nur, maintenant, ahora, ora, por, nu,
  teraz, naša cena, naše cena, сейчас, 特價, 特价, 優惠價, 现价`);

export const FORMER = anyPhrase(`was, rrp, msrp, mrp, m.r.p, list price, retail
  price, regular price, old price, original*, previous*, compare at, reg, uvp,
  statt, vorher, bisher, au lieu de, ancien prix, prix conseillé, antes, pvp
  recomendado, precio habitual, listino, anziché, adviesprijs, ord. pris,
  førpris, běžná cena, bežná cena, původní, pôvodná, cena regularna, najniższa
  cena, lowest price, старая цена, 原价, 原價, 定價, 定価, 市價, 建議售價, 정가`);

/** Sums that a shop names beside a price. */
export const OTHER_SUM = anyPhrase(`shipping, delivery, postage, p&p, s&h,
  earn, rewards, protection, weight, orders
  over, orders of, orders above, spend, save, saving*, off, discount, coupon,
  voucher, gift card, cashback, deposit, fee, warranty, subtotal, basket, cart,
  versand*, lieferung, sparen, ersparnis, rabatt, gutschein, pfand, warenkorb,
  bestellwert, livraison, frais de port, économi*, éco-part*, panier, envío,
  envio, ahorr*, descuento, carrito, spedizion*, risparmi*, sconto, carrello,
  frete, economize, desconto, verzend*, bezorg*, korting, winkelwagen, frakt,
  fragt, toimitus, dostaw*, wysyłk*, oszczędz*, koszyk, doprav*, poštovné,
  ušetř*, ušetr*, sleva, zľava, szállítás*, livrare, kargo, 折價, 优惠券, доставк*, скидк*,
  экономия, корзина, 运费, 運費, 免運, 送料, 배송비`);

export const INSTALMENT = anyPhrase(`payments of, instalment*, installment*, as
  low as, financ*, emi, interest-free, raten, monatlich, mensualité*, fois,
  cuotas, rate da, parcela*, sem juros, x de, raty, rata, splátk*, taksit,
  рассрочк*, кредит, 分期, 期`);

export const BEFORE_TAX = anyPhrase(`ex vat, ex. vat, exc vat, exc. vat, excl,
  excluding, ex tax, ex gst, + vat, exkl, netto, ohne mwst, zzgl. mwst, ht, sin
  iva, + iva, iva esclusa, bez dph, brez ddv, bez pdv*, bez vat, ekskl, без ндс,
  税抜, 税別, 未稅`);

/** Headings over other products. */
export const OTHER_PRODUCTS = anyPhrase(`related, similar, also like, also
  bought, also viewed, also need, may like, might like, recommend*, recently
  viewed, bought together, more from, goes well, best sellers, bestsellers, other
  products, accessories, ähnliche*, kauften auch, auch gefallen, zubehör,
  empfehl*, zuletzt angesehen, similaire*, aimerez, associés, accessoires,
  relacionad*, similares, también, correlati, simili, piacerti, gerelateerd*,
  vergelijkbare, liknande, relaterade, podobn*, polecane, související, súvisiace,
  hasonló, benzer, похожие, рекоменду*, также, схожі, 相关, 相關, 推荐, 推薦, 関連, おすすめ,
  추천`);

export const BUY = anyPhrase(`add to cart, add to basket, add to bag, add to
  trolley, add to shopping, buy, order now, book now, get tickets,
  in den warenkorb, in den einkaufswagen, kaufen,
  ajouter au panier, acheter, al carrito, a la cesta, comprar, al carrello,
  acquista, ao carrinho, in winkelwagen, in winkelmand*, aan winkelwagen,
  bestellen, i varukorg*, köp, i kurv, køb, i handlekurv*, kjøp, ostoskoriin,
  lisa ostukorvi, į krepšelį, do koszyka, kup teraz, do košíku, do košíka, koupit,
  kúpiť, v košarico, naroči, u košaricu, u korpu, kosárba, în coș, in cos, sepete ekle,
  в корзину, купить, купити, до кошика, купи, στο καλάθι, beli, mua ngay, vào
  giỏ, הוסף לסל, إلى السلة, به سبد, 加入购物车, 加入購物車, 放入購物車, 购买, 購買, カートに入れる,
  カートに追加, 구매하기`);
