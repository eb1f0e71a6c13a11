import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState} from 'react';
import type {Pdf, PdfViewProps} from '@/shared/platform';
import boldFontUrl from '../../../assets/fonts/DejaVuSans-Bold.ttf?url';
import regularFontUrl from '../../../assets/fonts/DejaVuSans.ttf?url';
import {decodeDataUri} from '../../fakes/dataUri';

async function renderPageImages(uri: string): Promise<string[]> {
  const pdfJs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfJs.GlobalWorkerOptions.workerSrc = workerUrl;
  const loadingTask = pdfJs.getDocument({data: decodeDataUri(uri)});
  try {
    const pdf = await loadingTask.promise;
    const imageUris: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({scale: 2});
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({canvas, viewport}).promise;
      imageUris.push(canvas.toDataURL());
    }
    return imageUris;
  } finally {
    await loadingTask.destroy();
  }
}

function PdfView({uri, onError}: PdfViewProps) {
  const [imageUris, setImageUris] = useState<string[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPageImages(uri).then(
      uris => isCurrent && setImageUris(uris),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div className="pdf-pages" tabIndex={0}>
      {imageUris.map((imageUri, index) => (
        <img key={index} src={imageUri} alt={`PDF page ${index + 1}`} />
      ))}
    </div>
  );
}

export const fakePdf: Pdf = {
  PdfView,
  async readFont(weight) {
    const response = await fetch(
      weight === 'bold' ? boldFontUrl : regularFontUrl,
    );
    return new Uint8Array(await response.arrayBuffer());
  },
};
