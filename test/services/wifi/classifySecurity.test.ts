import { classifySecurity, SECURITY_TYPES } from '../../../src/services/wifi/classifySecurity';

const WPA2_AND_WPA3 = '[WPA2-PSK-CCMP][RSN-PSK+SAE-CCMP][ESS][MFPC]';

describe('with no reported security type', () => {
  it.each([
    ['[ESS]', 'open'],
    ['[WPS][ESS]', 'open'],
    ['[WEP][ESS]', 'wep'],
    ['[RSN-OWE-CCMP][ESS][MFPR]', 'enhancedOpen'],
    ['[WPA-PSK-TKIP][ESS]', 'wpa'],
    ['[WPA2-PSK+FT/PSK-CCMP][RSN-PSK+FT/PSK-CCMP][ESS][WPS]', 'wpa2'],
    ['[RSN-SAE+FT/SAE-CCMP][ESS]', 'wpa3'],
    ['[WPA2-EAP/SHA1-CCMP][RSN-EAP/SHA1-CCMP][ESS]', 'wpa2Enterprise'],
    ['[RSN-EAP_SUITE_B_192-GCMP-256][ESS]', 'wpa3Enterprise'],
  ])('reads %s as %s', (capabilities, expectedSecurity) => {
    expect(classifySecurity({ securityType: null, capabilities })).toBe(expectedSecurity);
  });

  it.each([
    [WPA2_AND_WPA3, 'wpa2'],
    ['[WPA-PSK-TKIP][WPA2-PSK-CCMP][ESS]', 'wpa'],
    ['[WPA-EAP-TKIP][WPA2-EAP-CCMP][ESS]', 'wpaEnterprise'],
    ['[RSN-OWE_TRANSITION-CCMP][ESS]', 'open'],
  ])('counts the mixed mode %s as the weaker %s', (capabilities, expectedSecurity) => {
    expect(classifySecurity({ securityType: null, capabilities })).toBe(expectedSecurity);
  });

  it.each([null, '', '[RSN-?-CCMP][ESS]', '[WAPI-WAPI-PSK-SMS4][ESS]'])(
    'does not mistake %j for an open network',
    capabilities => {
      expect(classifySecurity({ securityType: null, capabilities })).toBe('unknown');
    },
  );
});

describe('with a reported security type', () => {
  it.each([
    ['sae', 'wpa3'],
    ['psk', 'wpa2'],
  ] as const)('takes %s as the mode in use on a mixed network', (typeName, expectedSecurity) => {
    const securityType = SECURITY_TYPES[typeName];

    expect(classifySecurity({ securityType, capabilities: WPA2_AND_WPA3 })).toBe(expectedSecurity);
  });

  it('cannot tell WPA from WPA2 without capabilities', () => {
    const connection = { securityType: SECURITY_TYPES.psk, capabilities: null };

    expect(classifySecurity(connection)).toBe('wpaOrWpa2');
  });
});
