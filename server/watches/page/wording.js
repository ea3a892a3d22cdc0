// What a line is for, as far as its words tell.
import { finderOf } from "./patterns.js";

export const SELLS =
  finderOf(`\\d\\d? ?% (?:off|de r[ée]\\S+|rabatt|de descuento|di sconto), (?<![\\d%] ?)-\\d0 ?%,
  save (?:up to )?.?\\d+, sale, deals?, (?:special|limited.time) offers?, discounts?, gifts?,
  free (?:shipping|delivery|trial), (?:shop|buy|order) now, (?:use|promo|with) code, coupon, black friday,
  try (?:it|now|for free), get started, (?:book|request|get) a demo, (?:get|download) (?:the|our) app,
  newsletter, subscribe, ^sponsored$, ^advertisement$, soldes, promos?, livraison gratuite, offerte?s?,
  offres?, profitez, cadeaux?, gutschein, angebote?, rabatt, kostenloser versand, versandkostenfrei,
  rebajas, ofertas?, descuentos?, descontos?, envío gratis, saldi, scont[oi], spedizione gratuita,
  korting, gratis verzending, promocja, darmowa dostawa, slev[ay], скидк\\S+, 优惠, セール`);

export const WARNS =
  finderOf(`clos(?:ed|ure|ing), reopen(?:s|ed|ing)?, open(?:s|ed), (?:now|are|is|be|re|remains?) open,
  cancell?ed, postponed, rescheduled, delay(?:s|ed)?, outage, recall, warning, suspended, strike,
  ferm[ée]e?s?, ouverte?s?, annulée?s?, grève, geschlossen, geöffnet, abgesagt, störung,
  cerrad[oa]s?, abiert[oa]s?, cancelad[oa]s?, chius[oa], gesloten`);

export const AVAILABILITY =
  finderOf(`sold out, (?:in|out of) stock, add to (?:cart|basket|bag),
  (?:tickets?|seats?|passes) .{0,30}(?:on sale|available), (?:buy|get|book) tickets`);

export const LOADING =
  /^(?:loading|please wait|redirecting|chargement|wird geladen|lädt|cargando|caricamento|carregando|загрузка|加载中)(?: \S+){0,2}[.…\s]*$/i;
