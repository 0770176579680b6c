import type { FakeNetwork } from '../fakes/FakeNetwork';
import type { SeededRandom } from '../support/SeededRandom';

const DROP_PROBABILITY = 0.06;

/** Drops a share of the device's requests, and of the responses to those that the backend handled. */
export class LossyNetwork {
  droppedRequestCount = 0;
  droppedResponseCount = 0;
  /** While true, only reads and authentication get through. */
  isBlockingWrites = false;
  private readonly runningRequests = new Set<Promise<Response>>();

  constructor(
    network: FakeNetwork,
    private readonly random: SeededRandom,
  ) {
    network.interceptRequests('', (forwardRequest, { line }) =>
      this.transmitRequest(forwardRequest, line),
    );
  }

  async waitForRunningRequests() {
    await Promise.allSettled(this.runningRequests);
  }

  private async transmitRequest(
    forwardRequest: () => Promise<Response>,
    line: string,
  ) {
    if (this.isBlockingWrites && !/^(GET |POST \/auth\/)/.test(line)) {
      throw new TypeError('Writes are blocked');
    }
    if (this.random.drawFraction() < DROP_PROBABILITY) {
      this.droppedRequestCount += 1;
      throw new TypeError('The request was dropped');
    }
    const request = forwardRequest();
    this.runningRequests.add(request);
    const response = await request.finally(() =>
      this.runningRequests.delete(request),
    );
    if (this.random.drawFraction() < DROP_PROBABILITY) {
      this.droppedResponseCount += 1;
      await response.body?.cancel();
      throw new TypeError('The response was dropped');
    }
    return response;
  }
}
