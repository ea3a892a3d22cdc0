// Every event is written once to each of them.
export const SOCKETS_PER_USER_MAX = 100;

/** The signed-in sockets of this process, as `{signInExpiresAt, signOut}`. */
export function createRoster({ clock, config }) {
  const byUser = new Map();

  return {
    /** Gives the function to leave with, or null when the user has no room. */
    join(userId, session) {
      const sessions = byUser.get(userId) ?? new Set();
      if (config.rateLimits && sessions.size >= SOCKETS_PER_USER_MAX)
        return null;
      byUser.set(userId, sessions.add(session));
      return () => {
        sessions.delete(session);
        if (sessions.size === 0) byUser.delete(userId);
      };
    },

    signOutExpired() {
      const now = clock.now();
      for (const sessions of byUser.values()) {
        for (const session of sessions)
          if (session.signInExpiresAt <= now) session.signOut();
      }
    },
  };
}
