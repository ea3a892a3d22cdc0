export function bearerOf(request) {
  return /^bearer\s+(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}
