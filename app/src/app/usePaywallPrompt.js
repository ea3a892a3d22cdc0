export default function usePaywallPrompt() {}
