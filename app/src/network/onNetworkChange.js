import NetInfo from "@react-native-community/netinfo";

// Only our own server matters, and NetInfo's default probe would ask Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `handler` when the device loses, gains or switches its network. */
export default function onNetworkChange(handler) {
  let last;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (last && network !== last) handler();
    last = network;
  });
}
