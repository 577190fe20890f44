import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light knock for the cart and the heart. A phone without a motor stays silent. */
export const knock = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
