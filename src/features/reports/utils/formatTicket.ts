/** `#0987`. */
export function formatTicket(ticketNumber: number): string {
  return `#${String(ticketNumber).padStart(4, '0')}`;
}
