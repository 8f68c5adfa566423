import { colors } from "@/constants/theme";

/** Gives a contrast of 4.5 on a label's own tint over a card. */
const MIN_LUMINANCE = 0.42;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

const readable = new Map<string, string>();

/** GitHub's six hex digits as a colour, lightened until it reads on the dark surfaces. */
export function labelColor(digits: string): string {
  let color = readable.get(digits);
  if (color === undefined) {
    color = /^[0-9a-f]{6}$/i.test(digits) ? lighten(digits) : colors.soft;
    readable.set(digits, color);
  }
  return color;
}

function lighten(digits: string): string {
  let channels = [0, 2, 4].map((start) => parseInt(digits.slice(start, start + 2), 16));
  while (luminance(channels) < MIN_LUMINANCE) {
    channels = channels.map((channel) => Math.ceil(channel + (255 - channel) * 0.06));
  }
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

function luminance(channels: number[]): number {
  return channels.reduce((sum, channel, index) => {
    const share = channel / 255;
    const linear = share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
    return sum + linear * CHANNEL_WEIGHTS[index]!;
  }, 0);
}
