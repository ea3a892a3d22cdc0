/** A phone app comes from no server, so Sign in asks for the address. */
export default null;
