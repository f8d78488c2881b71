import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './installNativeModule';

/** `RCTNetworking`, through which every request from JavaScript passes. Nothing is sent. */
class NetworkingMock {
  requests = [];
  /** Returns the JSON body of the response. */
  answerRequest = _request => null;

  sendRequest(request, onRequestId) {
    const requestId = this.requests.push(request);
    const body = JSON.stringify(this.answerRequest(request));
    onRequestId(requestId);
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 200, {}, request.url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
  }

  abortRequest() {}
}

export const networkingMock = installNativeModule('Networking', NetworkingMock);

// The phone's implementations replace Node's, which would bypass the mock.
global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
global.fetch = jest.requireActual('whatwg-fetch').fetch;
