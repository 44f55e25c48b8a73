/** Builds appointments through the HTTP API. */
import type { TestApi } from './TestApi';

export async function createBooking(testApi: TestApi) {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const appointment = await testApi.createAppointment(client, professional);
  return { client, professional, appointment, path: `/appointments/${appointment.id}` };
}

/** Moves the server's clock to the appointment's end, so it needs `setUpDedicatedServer`. */
export async function createEndedBooking(testApi: TestApi) {
  const booking = await createBooking(testApi);
  await testApi.setClock(booking.appointment.end);
  return booking;
}
