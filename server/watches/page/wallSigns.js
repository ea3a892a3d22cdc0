import { anyOf, finderOf } from "./patterns.js";

/**
 * What stand-in pages say. A `phrase` tells wherever it stands in a headline.
 * A `headline` has other uses, so it must be the whole of one.
 */
const sign = (error, phrases, headlines) => ({
  error,
  phrase: finderOf(phrases),
  headline: new RegExp(
    `(?:^| [|–—-] )${anyOf(headlines)}[.!…\\s]{0,4}(?:$| [|–—-] )`,
    "i",
  ),
});

export const BOT_CHECK = sign(
  "The site answered with a bot check or an access block instead of the page.",
  `access (?:to this (?:page|site) )?(?:is |has been |was )?(?:denied|blocked), 403 forbidden,
    you (?:have been|are|were) (?:blocked|rate.limited), (?:don.t|do not) have permission to access,
    request (?:was |has been )?(?:blocked|rejected|unsuccessful), requested url was rejected,
    (?:verify|verifying|confirm|prove|sure) (?:that )?you(?: are|.re) (?:an? )?(?:human|not a (?:ro)?bot),
    are you an? (?:human|robot), checking (?:your browser|if the site connection), unusual traffic,
    pardon our interruption, too many requests, press (?:&|and) hold to confirm,
    (?:complete|solve) the (?:captcha|security check), enter the characters you see,
    enable (?:javascript|js) and (?:cookies|disable), you are (?:now )?in (?:line|the queue),
    accès (?:refusé|interdit|bloqué), n.êtes pas un robot, zugriff verweigert, kein roboter, ein mensch sind,
    acceso denegado, accesso negato, acesso negado, toegang geweigerd, odmowa dostępu,
    доступ (?:запрещ[её]н|ограничен), вы не робот, 访问被拒绝, 安全验证, アクセスが拒否`,
  `just a moment, one moment.? please, one more step, attention required, forbidden, blocked, unauthorized,
    (?:security|robot|bot|browser) (?:check|checkpoint|verification), human verification, captcha,
    client challenge, ddos-guard, waiting room, queue-it, un instant, einen moment, un momento`,
);

export const WALL_SIGNS = [
  BOT_CHECK,
  sign(
    "The site is showing a maintenance notice instead of the page.",
    `maintenance (?:in progress|mode), (?:down|offline|unavailable) (?:for|due to) (?:\\w+ )?maintenance,
    (?:site|website|page|store|shop|service|we)(?: is| are|.re)? (?:currently |temporarily )?(?:under|undergoing|performing|doing|closed for) (?:\\w+ ){0,2}maintenance,
    we(?:.ll| will) be (?:right back|back (?:soon|shortly)), briefly unavailable,
    site (?:est )?(?:actuellement )?en (?:cours de )?maintenance, maintenance en cours, wartungsmodus,
    wegen wartungsarbeiten .{0,30}nicht (?:erreichbar|verfügbar), (?:sitio|estamos) en mantenimiento,
    sito in manutenzione, site em manutenção, przerwa techniczna, технические работы, 系统维护, 网站维护, メンテナンス中`,
    `(?:under|site|website|en) maintenance, maintenance, wartungsarbeiten, wartung, mantenimiento, onderhoud`,
  ),
  sign(
    "The site answered with an error page.",
    `something went wrong, an? (?:\\w+ )?error (?:has )?occurred, internal server error, bad gateway,
    gateway time-?out, (?:service|site|website|page) (?:is )?(?:temporarily |currently )?unavailable,
    (?:page|404|file) not found, page .{0,40}(?:not be found|can.?(?:no)?t be found|does(?:n.t| not) exist),
    (?:error|erreur|fehler|http) (?:40[0349]|50[0-4]|52\\d), error establishing a database connection,
    critical error on this website, request could not be satisfied, web server is down, no healthy upstream,
    upstream connect error, application error, account has been suspended, domain (?:is for sale|has expired),
    welcome to nginx, apache2? .{0,12}default page, une erreur (?:est survenue|s.est produite),
    page (?:introuvable|non trouvée), service (?:temporairement )?indisponible, seite (?:wurde )?nicht gefunden,
    ein fehler (?:ist )?aufgetreten, página no encontrada, ha ocurrido un error, algo salió mal,
    pagina non trovata, si è verificato un errore, página não encontrada, pagina niet gevonden,
    nie znaleziono strony, wystąpił błąd, страница не найдена, произошла ошибка, 页面不存在, ページが見つかりません,
    error page, page is(?:n.t| not) available, er is (?:iets misgegaan|een fout opgetreden), ocorreu um erro, något gick fel, noget gik galt, noe gikk galt,
    jokin meni (?:pieleen|vikaan), došlo k chyb[ěe], hiba történt, a apărut o eroare, bir hata oluştu,
    παρουσιάστηκε (?:\\S+ )?σφάλμα, сталася помилка, 发生错误, エラーが発生, 오류가 발생`,
    `(?:wh)?oo+ps, oups, (?:server |database |runtime )?error, erreur, fehler, not found, 40[034], 50[0234],
    (?:400 )?bad request, fatal error: .*, it works`,
  ),
  sign(
    "The site asks for a sign-in or for consent before it shows the page.",
    `(?:sign|log) ?in (?:to continue|required), session (?:has )?expired, authentication required,
    must be (?:logged|signed) in to (?:view|see|access), before you continue to`,
    `(?:sign|log) ?in(?: to .{1,30})?, connexion, anmelden, iniciar sesión`,
  ),
];
