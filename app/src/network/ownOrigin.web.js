/** The web app talks to the server that it came from. */
export default window.location.origin;
