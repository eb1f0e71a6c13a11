export const scan = {
  viewfinder: 'Camera viewfinder',
  hint: 'Scan a label or type its code',
  typeCode: 'Type code',
  submit: 'Submit',
  torchOn: 'Turn flashlight on',
  torchOff: 'Turn flashlight off',
  cameraOff: 'Camera off – type codes or enable in Settings.',
  cameraFailed: "The camera didn't start. You can still type codes.",
  codeError: {
    empty: 'Type a code first.',
    tooLong: 'That is not a label code: it has over {{maximum}} characters.',
  },
};
