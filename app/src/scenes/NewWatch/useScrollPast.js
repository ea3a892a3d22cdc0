import { useEffect, useRef, useState } from "react";

import { SPACE } from "~/theme";

/** `scrollPast` moves a page beyond its first part, which is given `onLayout`. */
export default function useScrollPast() {
  const pageRef = useRef(null);
  const height = useRef(0);
  const [requests, setRequests] = useState(0);

  // After the render, since until then the page may be too short to scroll.
  useEffect(() => {
    if (requests > 0)
      pageRef.current?.scrollTo({ y: SPACE.page + height.current });
  }, [requests]);

  return {
    pageRef,
    onLayout({ nativeEvent }) {
      height.current = nativeEvent.layout.height;
    },
    scrollPast: () => setRequests((count) => count + 1),
  };
}
